export * from './changes';
export * from './parties';
export * from './roles';
