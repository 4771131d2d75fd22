export { EntryScreen as default } from '../../components/reference/EntryScreen';
