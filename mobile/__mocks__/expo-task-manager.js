/* global jest */
module.exports = { defineTask: jest.fn() };
