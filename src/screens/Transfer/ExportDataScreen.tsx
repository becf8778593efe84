import { Screen } from '../../components/Screen';

export function ExportDataScreen() {
  return <Screen title="ExportData" />;
}
