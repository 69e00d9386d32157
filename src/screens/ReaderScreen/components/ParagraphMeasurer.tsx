import {useState, type FC} from 'react';
import {Text, View} from 'react-native';

import {getParagraphStyle, type Typography} from '../lib/pageLayout';
import type {LineCounts} from '../lib/paginateText';
import {useReaderStyles} from '../styles';

interface ParagraphMeasurerProps {
  paragraphs: string[];
  /** Must not change while the measurer is mounted. */
  typography: Typography;
  onMeasure: (lineCounts: LineCounts) => void;
}

/** Lays `paragraphs` out invisibly, and reports their line counts once it has them all. */
export const ParagraphMeasurer: FC<ParagraphMeasurerProps> = ({
  paragraphs,
  typography,
  onMeasure,
}) => {
  const styles = useReaderStyles();
  const [lineCounts] = useState(() => new Map<string, number>());

  const handleLayout = (text: string, height: number): void => {
    // A screen that is covered by another may be laid out with no size.
    if (height > 0) {
      lineCounts.set(text, Math.round(height / typography.lineHeight));
    }
    if (paragraphs.every(paragraph => lineCounts.has(paragraph))) {
      onMeasure(lineCounts);
    }
  };

  return (
    <View aria-hidden style={styles.measurer}>
      {paragraphs.map(text => (
        <Text
          key={text}
          testID="measured-paragraph"
          allowFontScaling={false}
          onLayout={({nativeEvent}) =>
            handleLayout(text, nativeEvent.layout.height)
          }
          style={getParagraphStyle(typography)}>
          {text}
        </Text>
      ))}
    </View>
  );
};
