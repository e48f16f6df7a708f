import type { Command } from 'commander';

export function addBomCommand(_program: Command): void {}
