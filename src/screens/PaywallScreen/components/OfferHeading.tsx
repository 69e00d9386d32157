import type {FC} from 'react';
import {useWindowDimensions, View} from 'react-native';

import type {PaywallOffer} from '../../../shared/routes';
import {Text} from '../../../shared/ui';
import {usePaywallStyles} from '../styles';
import {OfferArtwork} from './OfferArtwork';

interface OfferHeadingProps {
  offer: PaywallOffer;
  title: string;
  message: string;
  artworkHeightRatio?: number;
}

const MIN_WIDTH_FOR_DISPLAY_TEXT = 360;

export const OfferHeading: FC<OfferHeadingProps> = ({
  offer,
  title,
  message,
  artworkHeightRatio = 0.095,
}) => {
  const styles = usePaywallStyles();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_DISPLAY_TEXT;

  return (
    <View style={styles.heading}>
      <OfferArtwork offer={offer} heightRatio={artworkHeightRatio} />
      <Text role="heading" variant={isNarrow ? 'title' : 'display'} isCentered>
        {title}
      </Text>
      <Text
        variant={isNarrow ? 'small' : 'body'}
        color="secondaryText"
        isCentered>
        {message}
      </Text>
    </View>
  );
};
