export {useIsCapsuleDone} from './hooks/useIsCapsuleDone';
export {sendCapsuleDone} from './model/sendCapsuleDone';
export {TaskCard} from './ui/TaskCard';
