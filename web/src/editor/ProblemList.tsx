import type { EditorSession } from '@tinwire/editor';
import { alertCircle, colorWandOutline, warning } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Button } from '../shared/ui/Button';
import { Icon } from '../shared/ui/Icon';
import styles from './ProblemList.module.css';

const SEVERITY_ICONS = { error: alertCircle, warning };

export function ProblemList({ session }: { session: EditorSession }) {
  const { t } = useTranslation('editor');
  if (session.problems.length === 0) return null;
  return (
    <ul aria-label={t('problems.title')} className={styles.problems}>
      {session.problems.map((problem, index) => (
        <li key={index} data-severity={problem.severity}>
          <button
            type="button"
            className={styles.problem}
            onClick={() => session.goToLine(problem.line, problem.column)}
          >
            <span role="img" aria-label={t(`problems.${problem.severity}`)}>
              <Icon icon={SEVERITY_ICONS[problem.severity]} size={20} />
            </span>
            <span>
              <strong>{t('problems.line', { line: problem.line })}</strong> {problem.message}
            </span>
          </button>
          {problem.fixLabel !== null && (
            <Button
              icon={colorWandOutline}
              label={problem.fixLabel}
              onClick={() => session.fixProblem(problem)}
            />
          )}
        </li>
      ))}
    </ul>
  );
}
