export { chooseWords } from './chooseWords'
export {
  isDue,
  isStubborn,
  needsTeaching,
  remember,
  stageOf,
  type Memories,
  type Memory,
  type Outcome,
  type Stage,
} from './memory'
export { countStages, forecastReviews, type DayOfReviews, type StageCounts } from './progress'
export {
  DAILY_GOALS,
  planToday,
  USUAL_DAILY_GOAL,
  type DailyGoal,
  type Today,
  type TodayRequest,
} from './today'
