import { ToolsScreen } from '../../screens/ToolsScreen';

export const toolsRoutes = [{ name: 'Tools', component: ToolsScreen }];
