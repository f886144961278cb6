export * from './addresses';
export * from './fieldIssues';
export * from './fields';
export * from './numbers';
export * from './parseInput';
export * from './serial';
