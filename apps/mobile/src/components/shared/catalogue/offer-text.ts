import {DEGREE_POINT_NAMES, type Offer} from '@college-advisor/contract/offerings';
import {joinDetails} from '../../../utils/format';

/** What is known of a program at an institution, such as 2025 年招生 · 信息学院. */
export const offerText = ({viaCategory, lastYear, department, points}: Offer): string =>
    viaCategory
        ? `${lastYear} 年按“${viaCategory}”招生，未必含此专业`
        : joinDetails(
              lastYear !== null && `${lastYear} 年招生`,
              ...points.map(point => DEGREE_POINT_NAMES[point]),
              department,
          ) || '已开设';
