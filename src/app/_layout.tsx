export { RootStack as default } from '../components/shell/root-stack';

export const unstable_settings = { anchor: 'index' };
