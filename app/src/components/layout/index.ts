export { Column } from './Column';
export { Screen } from './Screen';
export { BackButton, TopBar } from './TopBar';
