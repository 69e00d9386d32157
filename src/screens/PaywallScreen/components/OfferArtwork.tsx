import type {FC, ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {PillEmblem} from '../../../entities/pill';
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

function renderSubject(offer: PaywallOffer, size: number): ReactElement {
  switch (offer.kind) {
    case 'pill':
    case 'chapter':
      return <PillEmblem pillId={offer.pillId} size={size} />;
    case 'capsule':
    case 'rainbow':
    case 'book':
    case 'allAccess':
      return <Logo width={size * 1.6} />;
  }
}

export const OfferArtwork: FC<OfferArtworkProps> = ({offer, heightRatio}) => {
  const {colors} = useTheme();
  const styles = usePaywallStyles();
  const height = Math.round(useWindowDimensions().height * heightRatio);

  return (
    <View style={[styles.artwork, {width: height * 2.2, height}]}>
      <Svg
        aria-hidden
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
      {renderSubject(offer, height)}
    </View>
  );
};
