export { formatAlert } from './messages/formatAlert';
export { formatMessage } from './messages/formatMessage';
export { formatQuickFix } from './messages/formatQuickFix';
export { formatVariableLabel } from './messages/formatVariableLabel';
