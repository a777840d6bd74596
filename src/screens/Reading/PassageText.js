import { Fragment, useEffect, useRef } from 'react';
import { Text } from 'react-native';
import { acceptPress } from '../../components/common/pressGuard';
import { ThemedText } from '../../components/common/ThemedText';
import { HighlightedText } from '../../components/HighlightedText';
import { useAppTheme } from '../../context/ThemeContext';
import { useObservable } from '../../hooks/useObservable';
import { useSetting } from '../../hooks/useSetting';
import { getHighlightRange } from '../../services/reading/passages';
import { getTextStyle } from '../../theme/typography';
import { useReadingContext } from './ReadingContext';

/**
 * A passage in zoomed print with its spoken word highlighted. It renders again only while it holds
 * the spoken word. With `isBody`, the spoken sentence is tinted and each sentence can be pressed.
 * `scale` overrides the zoom.
 */
export const PassageText = ({
  passage,
  variant,
  color,
  scale,
  isBody = false,
}) => {
  const { playback, playFromUtterance, wordFollower } = useReadingContext();
  const { colors } = useAppTheme();
  const zoomScale = useSetting('textScale');
  const textScale = scale ?? zoomScale;
  const spokenState = useObservable(playback, state =>
    passage.utterances.includes(state.utterance) ? state : null,
  );
  const textRef = useRef(null);
  const wordRef = useRef(null);
  const linesRef = useRef([]);
  const { lineHeight } = getTextStyle(variant, passage.lang, textScale);

  useEffect(
    () =>
      wordFollower.registerPassage(passage, {
        textRef,
        wordRef,
        linesRef,
        lineHeight,
        textLength: passage.text.length,
      }),
    [lineHeight, passage, wordFollower],
  );

  useEffect(() => {
    if (spokenState) {
      wordFollower.followWord();
    }
  }, [spokenState, wordFollower]);

  const handleTextLayout = ({ nativeEvent }) => {
    linesRef.current = nativeEvent.lines;
  };

  const handleSentencePress = (utterance, event) => {
    if (acceptPress(utterance, event)) {
      playFromUtterance(utterance);
    }
  };

  const renderSentence = utterance => {
    const sentence = passage.text.slice(utterance.start, utterance.end);
    const isSpoken = spokenState?.utterance === utterance;
    return (
      <Text
        // Otherwise each pressable sentence is announced as a link.
        accessibilityRole="none"
        onPress={
          isBody ? event => handleSentencePress(utterance, event) : undefined
        }
        style={isBody && isSpoken && { backgroundColor: colors.sentenceTint }}
      >
        {isSpoken ? (
          <HighlightedText
            wordRef={wordRef}
            text={sentence}
            range={getHighlightRange(spokenState)}
          />
        ) : (
          sentence
        )}
      </Text>
    );
  };

  return (
    <ThemedText
      ref={textRef}
      variant={variant}
      lang={passage.lang}
      scale={textScale}
      color={color}
      onTextLayout={handleTextLayout}
    >
      {passage.utterances.map((utterance, index) => (
        <Fragment key={utterance.start}>
          {index === 0 && passage.text.slice(0, utterance.start)}
          {renderSentence(utterance)}
          {passage.text.slice(
            utterance.end,
            passage.utterances[index + 1]?.start,
          )}
        </Fragment>
      ))}
    </ThemedText>
  );
};
