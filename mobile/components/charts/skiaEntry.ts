// Everything that draws with Skia is exported here, and reached only through `skiaView`.
export * from '@/components/monitor/skiaViews';
export * from '@/components/stats/skiaViews';
