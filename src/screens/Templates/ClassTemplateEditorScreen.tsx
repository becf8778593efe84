import { Screen } from '../../components/Screen';

export function ClassTemplateEditorScreen() {
  return <Screen title="ClassTemplateEditor" />;
}
