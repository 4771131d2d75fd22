export { formatMessage } from './messages/formatMessage';
export { formatQuickFix } from './messages/formatQuickFix';
