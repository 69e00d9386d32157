import alertCircleOutline from '@iconify-icons/mdi/alert-circle-outline';
import alertOutline from '@iconify-icons/mdi/alert-outline';
import autorenew from '@iconify-icons/mdi/autorenew';
import bellOffOutline from '@iconify-icons/mdi/bell-off-outline';
import bellOutline from '@iconify-icons/mdi/bell-outline';
import bookOpenPageVariantOutline from '@iconify-icons/mdi/book-open-page-variant-outline';
import bookmarkOutline from '@iconify-icons/mdi/bookmark-outline';
import cardTextOutline from '@iconify-icons/mdi/card-text-outline';
import check from '@iconify-icons/mdi/check';
import checkCircle from '@iconify-icons/mdi/check-circle';
import checkCircleOutline from '@iconify-icons/mdi/check-circle-outline';
import checkboxBlankOutline from '@iconify-icons/mdi/checkbox-blank-outline';
import checkboxMarked from '@iconify-icons/mdi/checkbox-marked';
import chevronLeft from '@iconify-icons/mdi/chevron-left';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import circleHalfFull from '@iconify-icons/mdi/circle-half-full';
import circleOutline from '@iconify-icons/mdi/circle-outline';
import clockOutline from '@iconify-icons/mdi/clock-outline';
import close from '@iconify-icons/mdi/close';
import cloudOffOutline from '@iconify-icons/mdi/cloud-off-outline';
import cogOutline from '@iconify-icons/mdi/cog-outline';
import contentCopy from '@iconify-icons/mdi/content-copy';
import creationOutline from '@iconify-icons/mdi/creation-outline';
import creditCardOutline from '@iconify-icons/mdi/credit-card-outline';
import dotsHorizontal from '@iconify-icons/mdi/dots-horizontal';
import emoticonSadOutline from '@iconify-icons/mdi/emoticon-sad-outline';
import exportVariant from '@iconify-icons/mdi/export-variant';
import eyeOffOutline from '@iconify-icons/mdi/eye-off-outline';
import eyeOutline from '@iconify-icons/mdi/eye-outline';
import feather from '@iconify-icons/mdi/feather';
import formatFontSizeDecrease from '@iconify-icons/mdi/format-font-size-decrease';
import formatFontSizeIncrease from '@iconify-icons/mdi/format-font-size-increase';
import formatLetterCase from '@iconify-icons/mdi/format-letter-case';
import formatListChecks from '@iconify-icons/mdi/format-list-checks';
import giftOutline from '@iconify-icons/mdi/gift-outline';
import headphones from '@iconify-icons/mdi/headphones';
import headphonesOff from '@iconify-icons/mdi/headphones-off';
import helpCircleOutline from '@iconify-icons/mdi/help-circle-outline';
import history from '@iconify-icons/mdi/history';
import informationOutline from '@iconify-icons/mdi/information-outline';
import lock from '@iconify-icons/mdi/lock';
import lockOpenVariantOutline from '@iconify-icons/mdi/lock-open-variant-outline';
import lockOutline from '@iconify-icons/mdi/lock-outline';
import logout from '@iconify-icons/mdi/logout';
import moonWaningCrescent from '@iconify-icons/mdi/moon-waning-crescent';
import pause from '@iconify-icons/mdi/pause';
import play from '@iconify-icons/mdi/play';
import refresh from '@iconify-icons/mdi/refresh';
import replay from '@iconify-icons/mdi/replay';
import restore from '@iconify-icons/mdi/restore';
import sendOutline from '@iconify-icons/mdi/send-outline';
import shapeOutline from '@iconify-icons/mdi/shape-outline';
import shieldCheckOutline from '@iconify-icons/mdi/shield-check-outline';
import sprout from '@iconify-icons/mdi/sprout';
import sproutOutline from '@iconify-icons/mdi/sprout-outline';
import starFourPoints from '@iconify-icons/mdi/star-four-points';
import tagMultipleOutline from '@iconify-icons/mdi/tag-multiple-outline';
import tagOutline from '@iconify-icons/mdi/tag-outline';
import tea from '@iconify-icons/mdi/tea';
import ticketOutline from '@iconify-icons/mdi/ticket-outline';
import timerSand from '@iconify-icons/mdi/timer-sand';
import trashCanOutline from '@iconify-icons/mdi/trash-can-outline';
import trayArrowDown from '@iconify-icons/mdi/tray-arrow-down';
import weatherNight from '@iconify-icons/mdi/weather-night';
import weatherSunsetUp from '@iconify-icons/mdi/weather-sunset-up';
import whiteBalanceSunny from '@iconify-icons/mdi/white-balance-sunny';

/** The Material Design Icons in use. Only those listed here are bundled. */
export const ICONS = {
  'alert-circle-outline': alertCircleOutline,
  'alert-outline': alertOutline,
  autorenew,
  'bell-off-outline': bellOffOutline,
  'bell-outline': bellOutline,
  'book-open-page-variant-outline': bookOpenPageVariantOutline,
  'bookmark-outline': bookmarkOutline,
  'card-text-outline': cardTextOutline,
  check,
  'check-circle': checkCircle,
  'check-circle-outline': checkCircleOutline,
  'checkbox-blank-outline': checkboxBlankOutline,
  'checkbox-marked': checkboxMarked,
  'chevron-left': chevronLeft,
  'chevron-right': chevronRight,
  'circle-half-full': circleHalfFull,
  'circle-outline': circleOutline,
  'clock-outline': clockOutline,
  close,
  'cloud-off-outline': cloudOffOutline,
  'cog-outline': cogOutline,
  'content-copy': contentCopy,
  'creation-outline': creationOutline,
  'credit-card-outline': creditCardOutline,
  'dots-horizontal': dotsHorizontal,
  'emoticon-sad-outline': emoticonSadOutline,
  'export-variant': exportVariant,
  'eye-off-outline': eyeOffOutline,
  'eye-outline': eyeOutline,
  feather,
  'format-font-size-decrease': formatFontSizeDecrease,
  'format-font-size-increase': formatFontSizeIncrease,
  'format-letter-case': formatLetterCase,
  'format-list-checks': formatListChecks,
  'gift-outline': giftOutline,
  headphones,
  'headphones-off': headphonesOff,
  'help-circle-outline': helpCircleOutline,
  history,
  'information-outline': informationOutline,
  lock,
  'lock-open-variant-outline': lockOpenVariantOutline,
  'lock-outline': lockOutline,
  logout,
  'moon-waning-crescent': moonWaningCrescent,
  pause,
  play,
  refresh,
  replay,
  restore,
  'send-outline': sendOutline,
  'shape-outline': shapeOutline,
  'shield-check-outline': shieldCheckOutline,
  sprout,
  'sprout-outline': sproutOutline,
  'star-four-points': starFourPoints,
  'tag-multiple-outline': tagMultipleOutline,
  'tag-outline': tagOutline,
  tea,
  'ticket-outline': ticketOutline,
  'timer-sand': timerSand,
  'trash-can-outline': trashCanOutline,
  'tray-arrow-down': trayArrowDown,
  'weather-night': weatherNight,
  'weather-sunset-up': weatherSunsetUp,
  'white-balance-sunny': whiteBalanceSunny,
};
