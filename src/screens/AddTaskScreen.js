import { AddTaskPrompt } from '../components/QuickAdd/AddTaskPrompt';

/** `fourmost://add?text=…`. A browser's share sheet also passes `title` and `url`. */
export function AddTaskScreen({ route }) {
  const { title, text, url } = route.params ?? {};
  const fullText = [...new Set([title, text, url])].filter(Boolean).join('\n');
  return <AddTaskPrompt key={fullText} text={fullText} />;
}
