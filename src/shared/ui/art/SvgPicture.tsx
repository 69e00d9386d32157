import {memo, type FC} from 'react';
import {SvgXml} from 'react-native-svg';

interface SvgPictureProps {
  xml: string;
}

/** Covers its parent, cropping the longer axis. */
export const SvgPicture: FC<SvgPictureProps> = memo(({xml}) => (
  <SvgXml
    aria-hidden
    xml={xml}
    width="100%"
    height="100%"
    preserveAspectRatio="xMidYMid slice"
  />
));
