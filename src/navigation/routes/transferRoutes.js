import { BackupScreen } from '../../screens/BackupScreen';
import { ImportPreviewScreen } from '../../screens/ImportPreviewScreen';
import { PaperCopyScreen } from '../../screens/PaperCopyScreen';

export const transferRoutes = [
  { name: 'Backup', component: BackupScreen },
  { name: 'ImportPreview', component: ImportPreviewScreen },
  { name: 'PaperCopy', component: PaperCopyScreen },
];
