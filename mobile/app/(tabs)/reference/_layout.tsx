export { StackLayout as default } from '../../../components/app/StackLayout';

export const unstable_settings = { anchor: 'index' };
