-- Compressing a body takes over a third of the time to store it. Existing rows are not rewritten.
ALTER TABLE "chapters" ALTER COLUMN "body" SET STORAGE EXTERNAL;
