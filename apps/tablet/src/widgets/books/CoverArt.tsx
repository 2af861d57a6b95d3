import { coverColors, coverShape, FONT, RADIUS, type CoverShape } from '@bookcubby/design';
import { withoutArticle } from '@bookcubby/rules';
import { Image } from 'expo-image';
import { useId, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { themedStyles, useTheme } from '@/theme';

interface Props {
  title: string;
  author?: string;
  genre?: string;
  photo?: string | null;
  width?: number;
}

const THUMBNAIL_WIDTH = 38;
const NARROWEST_WITH_TITLE = 90;

/** A drawn cover with the book's photo over it, so that it also stands in for a missing file. */
export function CoverArt({ photo, width = THUMBNAIL_WIDTH, ...book }: Props): ReactNode {
  const styles = useStyles();
  const isLarge = width >= NARROWEST_WITH_TITLE;
  const backgroundColor = coverColors(book.genre, book.title).top;
  return (
    <View aria-hidden style={[styles.cover, isLarge && styles.large, { width, backgroundColor }]}>
      {isLarge ? <Jacket width={width} {...book} /> : <Initial width={width} title={book.title} />}
      {photo ? (
        <Image
          source={photo}
          recyclingKey={photo}
          cachePolicy="memory"
          alt=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

function Initial({ title, width }: { title: string; width: number }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.motif, styles[coverShape(title)]]} />
      <View style={styles.spine} />
      <Text allowFontScaling={false} style={[styles.initial, { fontSize: 8 + width / 4.5 }]}>
        {/[\p{L}\p{N}]/u.exec(withoutArticle(title))?.[0].toUpperCase()}
      </Text>
    </>
  );
}

/** Outlines on a cover 100 wide and 150 tall. */
const SHAPE_PATHS: Record<CoverShape, string> = {
  moon: 'M40 92a42 42 0 1 0 84 0a42 42 0 1 0-84 0',
  arch: 'M23 150v-40a31 31 0 0 1 62 0v40z',
  diamond: 'M80 62l42 42l-42 42l-42-42z',
  hills: 'M0 150v-34q26-30 54-6q20-30 46-28v68z',
};

function Jacket({ title, author, genre, width }: Props & { width: number }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const gradientId = useId();
  const { top, bottom } = coverColors(genre, title);
  // Small enough that the longest word fits on one line.
  const longestWord = Math.max(...title.split(/[\s-]/).map((word) => word.length));
  const titleSize = width * Math.max(0.085, Math.min(0.125, 1.25 / longestWord));
  return (
    <>
      <Svg viewBox="0 0 100 150" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.45" y2="1">
            <Stop offset="0" stopColor={top} />
            <Stop offset="1" stopColor={bottom} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="150" fill={`url(#${gradientId})`} />
        <Path d={SHAPE_PATHS[coverShape(title)]} fill={colors.pictureGlow} />
        <Rect width="6" height="150" fill={colors.pictureShade} />
        <Rect x="6" width="0.7" height="150" fill={colors.pictureGlow} />
      </Svg>
      <View style={[styles.words, { padding: width * 0.09, paddingLeft: width * 0.15 }]}>
        <Text
          allowFontScaling={false}
          numberOfLines={5}
          style={[styles.title, { fontSize: titleSize, lineHeight: titleSize * 1.18 }]}
        >
          {title}
        </Text>
        <Text
          allowFontScaling={false}
          numberOfLines={2}
          style={[styles.author, { fontSize: width * 0.08 }]}
        >
          {author}
        </Text>
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: { aspectRatio: 2 / 3, justifyContent: 'center', overflow: 'hidden', borderRadius: 5 },
  large: { borderRadius: RADIUS.sm },
  spine: {
    position: 'absolute',
    width: '7%',
    height: '100%',
    backgroundColor: colors.pictureShade,
  },
  // Plain views, since a fast scroll draws many thumbnails.
  motif: {
    position: 'absolute',
    width: '90%',
    aspectRatio: 1,
    borderRadius: RADIUS.round,
    backgroundColor: colors.pictureGlow,
  },
  moon: { left: '42%', top: '52%' },
  arch: { left: '8%', top: '74%' },
  diamond: { left: '52%', top: '64%', borderRadius: 0, transform: [{ rotate: '45deg' }] },
  hills: { left: '-16%', top: '70%' },
  initial: { fontFamily: FONT.heading, color: colors.onPicture, textAlign: 'center' },
  words: { position: 'absolute', inset: 0, justifyContent: 'space-between' },
  title: { fontFamily: FONT.heading, color: colors.onPicture },
  author: { fontFamily: FONT.medium, color: colors.onPicture },
}));
