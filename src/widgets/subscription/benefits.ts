import ChartColumn from 'lucide-react-native/icons/chart-column';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pill from 'lucide-react-native/icons/pill';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

export const BENEFITS = [
  { textKey: 'subscription.paywall.benefit.quizzes', icon: Pill },
  { textKey: 'subscription.paywall.benefit.committee', icon: ShieldCheck },
  { textKey: 'subscription.paywall.benefit.peers', icon: ChartColumn },
  { textKey: 'subscription.paywall.benefit.discussions', icon: MessageCircle },
] as const;
