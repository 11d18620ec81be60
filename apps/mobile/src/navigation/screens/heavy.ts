import {ArticleScreen} from '../../components/articles/ArticleScreen';
import {CalendarScreen} from '../../components/calendar/CalendarScreen';
import type {Screens} from '../../config/routes/root';

/** The screens that bring large libraries; the web twin loads them on demand. */
export const heavyScreens: Screens = {Article: () => ArticleScreen, Calendar: () => CalendarScreen};
