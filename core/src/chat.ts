export { replyTo, type Asked, type Reply } from './services/chat';
export { learnTopics } from './services/chat/match';
