import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Fill, Row } from '../../components/Row';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { space } from '../../theme/tokens';
import type { DiaryView } from './useDiaryRows';

const VIEWS = ['day', 'week'] as const;

interface Props {
  view: DiaryView;
  onChangeView: (view: DiaryView) => void;
  onMove: (dayCount: number) => void;
}

/** The Day and Week tabs, between arrows that move by one day or week. */
export function DiaryToolbar({ view, onChangeView, onMove }: Props) {
  const { t } = useTranslation();
  const stepDays = view === 'day' ? 1 : 7;
  return (
    <Row gap="xs" style={styles.toolbar}>
      <IconButton
        icon="previous"
        label={t(`diary.previous.${view}`)}
        onPress={() => onMove(-stepDays)}
      />
      <Fill>
        <SegmentedTabs
          options={VIEWS.map((value) => ({ value, label: t(`diary.view.${value}`) }))}
          value={view}
          onChange={onChangeView}
        />
      </Fill>
      <IconButton icon="next" label={t(`diary.next.${view}`)} onPress={() => onMove(stepDays)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: space.xs, paddingTop: space.md, paddingBottom: space.xs },
});
