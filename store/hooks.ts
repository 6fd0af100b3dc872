import {useDispatch, useSelector} from 'react-redux';
import type {AppStore} from './createApp';
import type {State} from './rootReducer';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<State>();
