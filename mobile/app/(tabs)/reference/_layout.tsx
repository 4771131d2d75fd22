export { ReferenceLayout as default } from '../../../components/reference/ReferenceLayout';

export const unstable_settings = { anchor: 'index' };
