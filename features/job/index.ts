export { InputPicker } from './components/InputPicker';
export { ToolLayout } from './components/ToolLayout';
export { ToolSheet } from './components/ToolSheet';
export { useInputSources } from './hooks/useInputSources';
export { useJob } from './hooks/useJob';
export { useStepBack } from './hooks/useLeaving';
export { ToolsContext, useTools } from './hooks/useTools';
export { JobScreen } from './screens/JobScreen';
export { defineTool, type ResultExtrasProps, type Tool } from './tool';
