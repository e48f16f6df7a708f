import type { Command } from 'commander';

export function addFeedbackCommand(_program: Command): void {}
