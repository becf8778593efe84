import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { ArrowsMergeIcon } from 'phosphor-react-native/src/icons/ArrowsMerge';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { CardsIcon } from 'phosphor-react-native/src/icons/Cards';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { ChartLineUpIcon } from 'phosphor-react-native/src/icons/ChartLineUp';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { DevicesIcon } from 'phosphor-react-native/src/icons/Devices';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { DotsThreeVerticalIcon } from 'phosphor-react-native/src/icons/DotsThreeVertical';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { HandCoinsIcon } from 'phosphor-react-native/src/icons/HandCoins';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { LinkSimpleIcon } from 'phosphor-react-native/src/icons/LinkSimple';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MoneyIcon } from 'phosphor-react-native/src/icons/Money';
import { NoteIcon } from 'phosphor-react-native/src/icons/Note';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { PlusMinusIcon } from 'phosphor-react-native/src/icons/PlusMinus';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { StampIcon } from 'phosphor-react-native/src/icons/Stamp';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { TrendDownIcon } from 'phosphor-react-native/src/icons/TrendDown';
import { TrendUpIcon } from 'phosphor-react-native/src/icons/TrendUp';
import { UploadSimpleIcon } from 'phosphor-react-native/src/icons/UploadSimple';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { XIcon } from 'phosphor-react-native/src/icons/X';

// Imported one by one, because Metro would bundle the whole set from the package's index.
export const GLYPHS = {
  add: PlusIcon,
  addMember: UserPlusIcon,
  adjust: PlusMinusIcon,
  appearance: PaletteIcon,
  archive: ArchiveIcon,
  back: ArrowLeftIcon,
  bell: BellIcon,
  booking: GlobeIcon,
  calendar: CalendarBlankIcon,
  calendarAdd: CalendarPlusIcon,
  calendarCancel: CalendarXIcon,
  calendarCheck: CalendarCheckIcon,
  card: CreditCardIcon,
  cash: MoneyIcon,
  check: CheckIcon,
  checkCircle: CheckCircleIcon,
  clock: ClockIcon,
  close: XIcon,
  collapse: CaretUpIcon,
  copy: CopyIcon,
  delete: TrashIcon,
  devices: DevicesIcon,
  diary: CalendarDotsIcon,
  download: DownloadSimpleIcon,
  due: ClockCountdownIcon,
  edit: PencilSimpleIcon,
  email: EnvelopeSimpleIcon,
  expand: CaretDownIcon,
  expiry: HourglassMediumIcon,
  external: ArrowSquareOutIcon,
  file: FileTextIcon,
  free: GiftIcon,
  help: QuestionIcon,
  history: ClockCounterClockwiseIcon,
  info: InfoIcon,
  insights: ChartLineUpIcon,
  link: LinkSimpleIcon,
  location: MapPinIcon,
  lock: LockSimpleIcon,
  member: UserIcon,
  members: UsersIcon,
  menu: DotsThreeVerticalIcon,
  merge: ArrowsMergeIcon,
  more: DotsThreeIcon,
  next: CaretRightIcon,
  note: NoteIcon,
  offline: CloudSlashIcon,
  phone: PhoneIcon,
  plan: SparkleIcon,
  previous: CaretLeftIcon,
  privacy: ShieldCheckIcon,
  qrCode: QrCodeIcon,
  receipt: ReceiptIcon,
  repeat: RepeatIcon,
  search: MagnifyingGlassIcon,
  send: PaperPlaneTiltIcon,
  settle: HandCoinsIcon,
  share: ExportIcon,
  signOut: SignOutIcon,
  stamp: StampIcon,
  stampCard: TicketIcon,
  storefront: StorefrontIcon,
  studio: GearSixIcon,
  sync: ArrowsClockwiseIcon,
  team: UsersThreeIcon,
  templates: CardsIcon,
  timeOff: SunHorizonIcon,
  trendDown: TrendDownIcon,
  trendUp: TrendUpIcon,
  undo: ArrowUUpLeftIcon,
  upload: UploadSimpleIcon,
  void: ProhibitIcon,
  warning: WarningIcon,
};

export type IconName = keyof typeof GLYPHS;

// Phosphor's sources pass this prop to Svg.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
