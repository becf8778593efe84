import { StyleSheet } from 'react-native';
import type { Change } from '../../../domain/insights/percentages';
import { Fill, Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { TextVariant } from '../../theme/tokens';
import { ChangePill } from './ChangePill';

export interface Figure {
  /** Identifies the figure in tests. */
  name: string;
  label: string;
  valueText: string;
  change?: Change;
}

interface Props {
  figures: readonly Figure[];
}

/** Picks the largest variant in which the longest value fits half of a small phone's width. */
function getHeadlineVariant(figures: readonly Figure[]): TextVariant {
  const maxLength = Math.max(...figures.map(({ valueText }) => valueText.length));
  if (maxLength <= 7) return 'figure';
  return maxLength <= 10 ? 'title' : 'heading';
}

export function HeadlineFigures({ figures }: Props) {
  const variant = getHeadlineVariant(figures);
  return (
    <Row align="flex-start">
      {figures.map(({ name, label, valueText, change }) => (
        <Fill key={name} accessible testID={`figure-${name}`} style={styles.headline}>
          <Text variant="caption">{label}</Text>
          <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit>
            {valueText}
          </Text>
          {change !== undefined && <ChangePill change={change} />}
        </Fill>
      ))}
    </Row>
  );
}

export function SecondaryFigures({ figures }: Props) {
  return (
    <Row align="flex-start">
      {figures.map(({ name, label, valueText, change }) => (
        <Fill key={name} accessible testID={`figure-${name}`}>
          <Text variant="caption">{label}</Text>
          <Row wrap style={styles.secondaryValue}>
            <Text variant="subheading">{valueText}</Text>
            {change !== undefined && <ChangePill change={change} plain />}
          </Row>
        </Fill>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'flex-start' },
  secondaryValue: { rowGap: 0 },
});
