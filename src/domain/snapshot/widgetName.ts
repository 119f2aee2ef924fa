/** Joins the widget's native declaration in the app config to its layout, on both platforms. */
export const WIDGET_NAME = 'BestSky';
