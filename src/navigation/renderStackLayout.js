import { OverlayHost } from '../components/common/OverlayHost';
import { useShowModeDisplay } from '../hooks/useShowModeDisplay';
import { SHOW_MODE_ROUTE_NAMES } from './showModeRoutes';

// The top route drives the display settings, so an editor opened from a card is portrait again.
function StackLayout({ state, children }) {
  useShowModeDisplay(SHOW_MODE_ROUTE_NAMES.includes(state.routes[state.index].name));
  return <OverlayHost>{children}</OverlayHost>;
}

export const renderStackLayout = (props) => <StackLayout {...props} />;
