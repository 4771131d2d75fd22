export { isScriptBlock } from './codeBlocks';
export { findPastedScript } from './findPastedScript';
export { listAnswerCommands, verifyAnswer, type Verification } from './verifyAnswer';
