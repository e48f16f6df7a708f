export interface BranchPlan {
  key: string;
  name: string;
  side: 'west' | 'east';
  /** Where it joins the trunk, in metres north of the pump house. */
  northM: number;
  lengthM: number;
  diameterIn: number;
}

const branch = (
  name: string,
  side: BranchPlan['side'],
  northM: number,
  lengthM: number,
  diameterIn = 1,
): BranchPlan => ({
  key: name.toLowerCase().replace(' ', '-'),
  name,
  side,
  northM,
  lengthM,
  diameterIn,
});

export const BRANCHES: readonly BranchPlan[] = [
  branch('Stone Wall', 'west', 60, 160),
  branch('Old Road', 'east', 90, 180),
  branch('Cellar Hole', 'west', 150, 200),
  branch('Big Beech', 'east', 180, 220),
  branch('Deer Yard', 'west', 240, 200),
  branch('Long Bench', 'east', 270, 260, 0.5),
  branch('Hemlock', 'west', 360, 220),
  branch('Ledges', 'east', 390, 220),
  branch('Spring Lot', 'west', 450, 200),
  branch('Top Notch', 'east', 480, 180),
];

/** The flaw left in for the design check to find. Its vacuum sags whenever the sap runs hard. */
export const UNDERSIZED_BRANCH = 'long-bench';

export const TANKS = {
  pumpHouse: { key: 'releaser-tank', name: 'Releaser tank', gallons: 2200 },
  roadside: { key: 'roadside-tank', name: 'Roadside tank', gallons: 4000 },
} as const;

export const sampleId = (kind: string, key: string | number): string => `sample-${kind}-${key}`;
