export { findPastedScript, isScriptBlock } from './codeBlocks';
export { listAnswerCommands, verifyAnswer, type Verification } from './verifyAnswer';
