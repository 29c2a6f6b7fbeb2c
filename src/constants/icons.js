import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faBottleWater } from '@fortawesome/free-solid-svg-icons/faBottleWater';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleHalfStroke } from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faDroplet } from '@fortawesome/free-solid-svg-icons/faDroplet';
import { faEnvelopeOpenText } from '@fortawesome/free-solid-svg-icons/faEnvelopeOpenText';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faFileExport } from '@fortawesome/free-solid-svg-icons/faFileExport';
import { faFileImport } from '@fortawesome/free-solid-svg-icons/faFileImport';
import { faFire } from '@fortawesome/free-solid-svg-icons/faFire';
import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faFlask } from '@fortawesome/free-solid-svg-icons/faFlask';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faGlassWater } from '@fortawesome/free-solid-svg-icons/faGlassWater';
import { faGlassWaterDroplet } from '@fortawesome/free-solid-svg-icons/faGlassWaterDroplet';
import { faHeartPulse } from '@fortawesome/free-solid-svg-icons/faHeartPulse';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faMedal } from '@fortawesome/free-solid-svg-icons/faMedal';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faMugSaucer } from '@fortawesome/free-solid-svg-icons/faMugSaucer';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faPrint } from '@fortawesome/free-solid-svg-icons/faPrint';
import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { faRotate } from '@fortawesome/free-solid-svg-icons/faRotate';
import { faRulerVertical } from '@fortawesome/free-solid-svg-icons/faRulerVertical';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { faSun } from '@fortawesome/free-solid-svg-icons/faSun';
import { faTags } from '@fortawesome/free-solid-svg-icons/faTags';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faTrophy } from '@fortawesome/free-solid-svg-icons/faTrophy';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { faUserXmark } from '@fortawesome/free-solid-svg-icons/faUserXmark';
import { faWandMagicSparkles } from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';

// Each icon is imported by its own path, because the index adds 1 MB.
export const ICONS = {
  accounts: faUserGroup,
  add: faPlus,
  back: faArrowLeft,
  backup: faCloudArrowUp,
  bell: faBell,
  bellOff: faBellSlash,
  bottle: faBottleWater,
  check: faCheck,
  clock: faClock,
  close: faXmark,
  cup: faMugSaucer,
  delete: faTrash,
  deleteAccount: faUserXmark,
  drop: faDroplet,
  edit: faPen,
  error: faCircleExclamation,
  export: faFileExport,
  finish: faFlagCheckered,
  forward: faArrowRight,
  glass: faGlassWater,
  health: faHeartPulse,
  hide: faEyeSlash,
  history: faChartSimple,
  import: faFileImport,
  info: faCircleInfo,
  labels: faTags,
  largeGlass: faGlassWaterDroplet,
  mail: faEnvelopeOpenText,
  medal: faMedal,
  moon: faMoon,
  next: faChevronRight,
  offline: faCloud,
  password: faKey,
  previous: faChevronLeft,
  print: faPrint,
  privacy: faShieldHalved,
  ruler: faRulerVertical,
  settings: faGear,
  share: faArrowUpFromBracket,
  show: faEye,
  signOut: faRightFromBracket,
  streak: faFire,
  subtract: faMinus,
  success: faCircleCheck,
  suggest: faWandMagicSparkles,
  sun: faSun,
  sync: faRotate,
  theme: faCircleHalfStroke,
  today: faCalendarDay,
  trophy: faTrophy,
  unit: faFlask,
  warning: faTriangleExclamation,
};
