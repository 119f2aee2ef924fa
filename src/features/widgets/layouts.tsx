import type { WidgetLayouts } from '@/services/widgets';

import { AndroidWidget } from './AndroidWidget';
import { IosWidget } from './IosWidget';
import { buildWidgetModel } from './widgetModel';

/** The entry point hands these to the widgets service, which may not import a feature. */
export const WIDGET_LAYOUTS: WidgetLayouts = {
  IosWidget,
  buildIosProps: (outlook, entry) => ({ model: buildWidgetModel(outlook, entry) }),
  renderAndroidWidget: (outlook, entry, size) => (
    <AndroidWidget model={buildWidgetModel(outlook, entry)} size={size} />
  ),
};
