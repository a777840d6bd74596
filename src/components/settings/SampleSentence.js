import { useObservable } from '../../hooks/useObservable';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { HighlightedText } from '../HighlightedText';

/** Shows the sentence of `useVoiceSample`, with the spoken word highlighted. */
export const SampleSentence = ({ sample, children }) => {
  const word = useObservable(sample.playback, state => state.word);

  return (
    <Card>
      <ThemedText variant="reading" lang={sample.lang}>
        {word ? (
          <HighlightedText text={sample.text} range={word} />
        ) : (
          sample.text
        )}
      </ThemedText>
      {children}
    </Card>
  );
};
