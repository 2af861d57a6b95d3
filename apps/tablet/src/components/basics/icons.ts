import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Barcode from 'lucide-react-native/icons/barcode';
import BookDown from 'lucide-react-native/icons/book-down';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookUp from 'lucide-react-native/icons/book-up';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Gauge from 'lucide-react-native/icons/gauge';
import Hand from 'lucide-react-native/icons/hand';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import History from 'lucide-react-native/icons/history';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Merge from 'lucide-react-native/icons/merge';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Rows3 from 'lucide-react-native/icons/rows-3';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareCheck from 'lucide-react-native/icons/square-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';

/** Icons by what they mean here. */
export const ICONS = {
  add: Plus,
  alert: TriangleAlert,
  appearance: SunMoon,
  arrow: ArrowRight,
  back: ChevronLeft,
  backup: HardDriveDownload,
  barcode: Barcode,
  book: BookOpen,
  calendar: Calendar,
  camera: Camera,
  cameraOff: CameraOff,
  check: Check,
  checkOut: BookUp,
  circulation: ArrowRightLeft,
  close: X,
  collapse: ChevronUp,
  delete: Trash2,
  done: CircleCheck,
  edit: Pencil,
  expand: ChevronDown,
  export: Share,
  extend: CalendarPlus,
  flip: SwitchCamera,
  forward: ChevronRight,
  grid: LayoutGrid,
  handOver: Hand,
  history: History,
  info: Info,
  keyboard: Keyboard,
  level: Gauge,
  list: List,
  lock: Lock,
  lost: SearchX,
  match: Sparkles,
  merge: Merge,
  more: Ellipsis,
  photo: Image,
  privacy: ShieldCheck,
  restore: ArchiveRestore,
  retire: Archive,
  return: BookDown,
  review: ListChecks,
  roster: ClipboardList,
  scan: ScanBarcode,
  search: Search,
  select: SquareCheck,
  settings: Settings,
  shelf: Rows3,
  sort: ArrowDownAZ,
  spreadsheet: FileSpreadsheet,
  students: Users,
  subtract: Minus,
  tag: Tag,
  torch: Flashlight,
  torchOff: FlashlightOff,
};

export type IconName = keyof typeof ICONS;
