import type { Command } from 'commander';

export function addSampleCommand(_program: Command): void {}
