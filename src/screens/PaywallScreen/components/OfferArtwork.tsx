import type {FC} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {BookCover} from '../../../entities/book';
import {ToyCapsule} from '../../../entities/capsule';
import {PillEmblem} from '../../../entities/pill';
import {RainbowArcs} from '../../../entities/rainbow';
import type {PaywallOffer} from '../../../shared/routes';
import {Logo, palette, useTheme} from '../../../shared/ui';
import {usePaywallStyles} from '../styles';

interface OfferArtworkProps {
  offer: PaywallOffer;
  /** Fraction of the window height. */
  heightRatio: number;
}

const STAR_PATH =
  'M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10z';

/** In a view box of 220×100. */
const STARS = [
  {x: 30, y: 26, scale: 1.1, isAccented: true},
  {x: 10, y: 58, scale: 0.5, isAccented: false},
  {x: 188, y: 14, scale: 0.55, isAccented: false},
  {x: 206, y: 50, scale: 0.9, isAccented: true},
];

const OfferSubject: FC<{offer: PaywallOffer; size: number}> = ({
  offer,
  size,
}) => {
  const styles = usePaywallStyles();

  switch (offer.kind) {
    case 'pill':
      return <PillEmblem pillId={offer.pillId} size={size} />;
    case 'chapter':
    case 'book':
      return <BookCover height={size * 0.9} />;
    case 'capsule':
      return (
        <View style={styles.capsuleDisc}>
          <ToyCapsule size={size} />
        </View>
      );
    case 'rainbow':
      return <RainbowArcs size={size * 1.45} />;
    case 'allAccess':
      return <Logo width={size * 1.6} />;
  }
};

export const OfferArtwork: FC<OfferArtworkProps> = ({offer, heightRatio}) => {
  const {colors} = useTheme();
  const styles = usePaywallStyles();
  const height = Math.round(useWindowDimensions().height * heightRatio);

  return (
    <View aria-hidden style={[styles.artwork, {width: height * 2.2, height}]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 220 100"
        style={StyleSheet.absoluteFill}>
        {STARS.map(({x, y, scale, isAccented}) => (
          <Path
            key={x}
            d={STAR_PATH}
            transform={`translate(${x} ${y}) scale(${scale})`}
            fill={isAccented ? palette.accent : colors.highlight}
          />
        ))}
      </Svg>
      <OfferSubject offer={offer} size={height} />
    </View>
  );
};
