import type { SetupView } from '@tinwire/flasher';
import { bulbOutline } from 'ionicons/icons';
import { Icon } from '../shared/ui/Icon';
import list from './List.module.css';
import { RowTexts } from './RowTexts';

export function TipList({ tips }: Pick<SetupView, 'tips'>) {
  return (
    <ul className={list.list}>
      {tips.map(({ name, title, message }) => (
        <li key={name} className={list.row}>
          <Icon icon={bulbOutline} size={20} />
          <RowTexts title={title} subtitle={message} />
        </li>
      ))}
    </ul>
  );
}
