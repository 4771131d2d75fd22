export { adaptExample } from './adaptExample';
export { cacheByLocale } from './entries/cacheByLocale';
export { describeReference, findReferenceEntry, getReferenceEntries } from './entries/lookup';
export { listAliases, searchReference } from './entries/search';
export type * from './entries/types';
export { formatAlert } from './messages/formatAlert';
export { formatMessage } from './messages/formatMessage';
export { formatQuickFix } from './messages/formatQuickFix';
export { formatVariableLabel } from './messages/formatVariableLabel';
