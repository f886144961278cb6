export { getTargetMode } from './trackedCommands';
