import type { Command } from 'commander';

export function addTerrainCommand(_program: Command): void {}
