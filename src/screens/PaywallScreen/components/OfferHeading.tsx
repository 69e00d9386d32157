import type {FC} from 'react';
import {View} from 'react-native';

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

export const OfferHeading: FC<OfferHeadingProps> = ({
  offer,
  title,
  message,
  artworkHeightRatio = 0.095,
}) => {
  const styles = usePaywallStyles();

  return (
    <View style={styles.heading}>
      <OfferArtwork offer={offer} heightRatio={artworkHeightRatio} />
      <Text role="heading" variant="display" isCentered>
        {title}
      </Text>
      <Text color="secondaryText" isCentered>
        {message}
      </Text>
    </View>
  );
};
