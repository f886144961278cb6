export * from './addresses';
export * from './fieldIssues';
export * from './fields';
export * from './serial';
