// The SDK requires this module of a board. Tinwire has no fixed pins: a script names its own.
export default {};
