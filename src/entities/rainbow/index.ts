export {getSlotAt, SLOT_HOURS} from './lib/slots';
export {
  refreshRainbow,
  useOpenSlotMutation,
  useRainbowQuery,
} from './model/rainbowQuery';
export {drawRainbow} from './ui/drawRainbow';
export {RainbowArcs} from './ui/RainbowArcs';
