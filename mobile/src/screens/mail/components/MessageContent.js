import { Loaded } from '../../../components/Loaded';
import { TextSkeleton } from '../../../components/Skeleton';
import { AttachmentList } from './AttachmentList';
import { MessageBody } from './MessageBody';

export const MessageContent = ({ body }) => (
  <Loaded query={body} skeleton={<TextSkeleton lines={8} />}>
    {(content) => (
      <>
        <MessageBody content={content} />
        <AttachmentList attachments={content.attachments} />
      </>
    )}
  </Loaded>
);
