// One import an icon: the package's index would put all of its icons in the bundle.
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Cloud from 'lucide-react-native/icons/cloud';
import Copy from 'lucide-react-native/icons/copy';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Files from 'lucide-react-native/icons/files';
import Hash from 'lucide-react-native/icons/hash';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Square from 'lucide-react-native/icons/square';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Volume2 from 'lucide-react-native/icons/volume-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';

export const ICONS = {
  back: ArrowLeft,
  forward: ChevronRight,
  up: ArrowUp,
  down: ArrowDown,
  expand: ChevronDown,
  collapse: ChevronUp,
  close: X,
  check: Check,
  done: CircleCheck,
  add: Plus,
  edit: Pencil,
  delete: Trash2,
  copy: Copy,
  search: Search,
  language: Languages,
  camera: Camera,
  photo: Image,
  upload: Upload,
  download: Download,
  share: Share2,
  print: Printer,
  letter: FileText,
  letters: Files,
  calendar: CalendarDays,
  clock: Clock,
  reminder: Bell,
  warning: TriangleAlert,
  info: Info,
  question: CircleQuestionMark,
  chat: MessageCircle,
  send: SendHorizontal,
  attorney: HeartHandshake,
  rights: ShieldCheck,
  family: Users,
  person: User,
  phone: Phone,
  place: MapPin,
  external: ExternalLink,
  lock: Lock,
  unlock: LockOpen,
  settings: Settings,
  timeline: Route,
  receipt: Hash,
  offline: WifiOff,
  retry: RefreshCw,
  cloud: Cloud,
  speak: Volume2,
  stop: Square,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
  show: Eye,
  hide: EyeOff,
  never: Ban,
  home: House,
  door: DoorClosed,
  card: IdCard,
  list: ListChecks,
  star: Star,
  signOut: LogOut,
  work: Briefcase,
  car: Car,
};

export type IconName = keyof typeof ICONS;
